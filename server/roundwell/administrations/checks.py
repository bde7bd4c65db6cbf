"""Double checks, as far as an administration shows and uses them."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased
from sqlmodel import col, or_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.models import CheckStatus, DoubleCheck
from roundwell.administrations.schemas import DoubleCheckResponse
from roundwell.organisations.models import User
from roundwell.rows import list_columns

Requester = aliased(User, name="requester")
Checker = aliased(User, name="checker")

CHECKS = (
    select(
        *list_columns(DoubleCheck, DoubleCheckResponse),
        col(Requester.name).label("requested_by_name"),
        col(Checker.name).label("checker_name"),
    )
    .join_from(DoubleCheck, Requester, col(Requester.id) == DoubleCheck.requested_by)
    .join(Checker, col(Checker.id) == DoubleCheck.checker_id)
    .order_by(col(DoubleCheck.created_at))
)


def build_check_response(row: object, now: datetime) -> DoubleCheckResponse:
    """Convert a row of `CHECKS`, deriving the expired status from the clock."""
    check = DoubleCheckResponse.model_validate(row)
    if check.status is CheckStatus.PENDING and now >= check.expires_at:
        check.status = CheckStatus.EXPIRED
    return check


async def void_checks(
    session: AsyncSession,
    *,
    administration_ids: Collection[UUID],
    now: datetime,
    used_check_id: UUID | None = None,
) -> None:
    """Void the pending and approved checks of these doses, except the one that a signature used."""
    is_pending = (col(DoubleCheck.status) == CheckStatus.PENDING) & (
        col(DoubleCheck.expires_at) > now
    )
    await session.exec(
        update(DoubleCheck)
        .where(
            col(DoubleCheck.administration_id).in_(administration_ids),
            col(DoubleCheck.id).is_distinct_from(used_check_id),
            or_(is_pending, col(DoubleCheck.status) == CheckStatus.APPROVED),
        )
        .values(status=CheckStatus.VOIDED)
    )
