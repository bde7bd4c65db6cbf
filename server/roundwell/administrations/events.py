"""The append-only history of an administration as response bodies."""

from typing import Any

from sqlalchemy import Select, select
from sqlmodel import col

from roundwell.administrations.checks import Checker
from roundwell.administrations.models import AdministrationEvent, DoubleCheck
from roundwell.administrations.schemas import EventResponse
from roundwell.organisations.models import User
from roundwell.rows import list_columns

EVENTS = (
    select(
        *list_columns(AdministrationEvent, EventResponse),
        col(AdministrationEvent.administration_id),
        col(User.name).label("user_name"),
        col(Checker.name).label("checker_name"),
    )
    .join_from(AdministrationEvent, User)
    .outerjoin(DoubleCheck, col(DoubleCheck.id) == AdministrationEvent.double_check_id)
    .outerjoin(Checker, col(Checker.id) == DoubleCheck.checker_id)
    .order_by(col(AdministrationEvent.sequence_number))
)

IS_REPORT = col(AdministrationEvent.report_kind).is_not(None)
REPORTS: Select[Any] = (
    select(
        col(AdministrationEvent.id),
        col(AdministrationEvent.acted_at),
        col(AdministrationEvent.user_id),
        col(AdministrationEvent.note),
        col(AdministrationEvent.administration_id),
        col(AdministrationEvent.report_kind).label("kind"),
        col(User.name).label("user_name"),
    )
    .join_from(AdministrationEvent, User)
    .where(IS_REPORT)
    .order_by(col(AdministrationEvent.sequence_number))
)
