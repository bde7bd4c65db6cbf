from datetime import datetime

from sqlmodel import Field

from roundwell.tables import Table


class JobHeartbeat(Table, table=True):
    """When any worker last completed a job."""

    __tablename__ = "job_heartbeat"

    job_name: str = Field(primary_key=True)
    # The job is stalled unless it completes again before this instant.
    stalled_after: datetime
