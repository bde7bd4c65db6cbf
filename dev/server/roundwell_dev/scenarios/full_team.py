import tomllib
from pathlib import Path

from roundwell_dev.scenarios.specs import ScenarioSpec

FULL_TEAM_PATH = Path(__file__).with_suffix(".toml")


def load_full_team(*, history_days: int) -> ScenarioSpec:
    document = tomllib.loads(FULL_TEAM_PATH.read_text(encoding="utf-8"))
    return ScenarioSpec.model_validate({**document, "historyDays": history_days})
