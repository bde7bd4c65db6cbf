from typing import Literal

from roundwell.operations.health import JobName
from roundwell.schemas import ApiResponse


class HealthResponse(ApiResponse):
    status: Literal["ok", "worker_stalled"]
    stalled_jobs: list[JobName]
