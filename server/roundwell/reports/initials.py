"""Initials that identify one person each within a chart."""

from collections import Counter
from collections.abc import Iterable, Mapping
from uuid import UUID

from roundwell.administrations.schemas import AdministrationResponse, DoubleCheckResponse


def find_used_check(administration: AdministrationResponse) -> DoubleCheckResponse | None:
    checks = administration.double_checks
    return next((check for check in checks if check.id == administration.double_check_id), None)


def collect_names(administrations: Iterable[AdministrationResponse]) -> dict[UUID, str]:
    """Return the name of everyone who signed or checked one of these doses."""
    names = {}
    for administration in administrations:
        if administration.acted_by and administration.acted_by_name:
            names[administration.acted_by] = administration.acted_by_name
        if check := find_used_check(administration):
            names[check.checker_id] = check.checker_name
    return names


def abbreviate_name(name: str) -> str:
    words = ["".join(filter(str.isalpha, word)) for word in name.split()]
    words = [word for word in words if word]
    letters = words[0][0] + words[-1][0] if len(words) > 1 else "".join(words)[:2]
    return letters.upper().ljust(2, "X")


def assign_initials(names: Mapping[UUID, str]) -> dict[UUID, str]:
    """Number all who share initials, so that no plain "NV" can be taken for either of them."""
    totals = Counter(map(abbreviate_name, names.values()))
    seen: Counter[str] = Counter()
    initials = {}
    for user_id in sorted(names, key=lambda user_id: (names[user_id], user_id)):
        letters = abbreviate_name(names[user_id])
        seen[letters] += 1
        initials[user_id] = f"{letters}{seen[letters]}" if totals[letters] > 1 else letters
    return initials
