"""Which of two versions of a pharmacy's data is the later one."""

from datetime import datetime


def is_superseded(issued_at: datetime | None, stored_issued_at: datetime | None) -> bool:
    """A message without `issuedAt` counts as the latest, also after one from a fast clock."""
    return issued_at is not None and stored_issued_at is not None and issued_at < stored_issued_at
