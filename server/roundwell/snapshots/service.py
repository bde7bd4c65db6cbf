"""Assembles snapshots with a number of queries that does not depend on the number of patients."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.announcements.queries import list_announcements_by_patient
from roundwell.anticoagulation.queries import get_summaries_by_patient
from roundwell.attention.queries import list_acknowledgements_by_patient
from roundwell.auth.dependencies import Actor
from roundwell.bodies import Body, BodyQuery
from roundwell.orders.providers import list_linked_providers
from roundwell.orders.queries import list_active_orders_by_patient
from roundwell.orders.refusals import list_refusals_by_patient
from roundwell.patients.models import Patient
from roundwell.patients.queries import SELECT_TEAM_PATIENTS, list_absences_by_patient
from roundwell.patients.service import ANY_PATIENT_ID
from roundwell.snapshots.administrations import list_administrations_by_patient
from roundwell.snapshots.last_given import list_last_given_by_patient
from roundwell.snapshots.schemas import PatientSnapshot

SELECT_PATIENTS = SELECT_TEAM_PATIENTS.add_columns(col(Patient.allergies)).where(
    col(Patient.id) == ANY_PATIENT_ID
)
SNAPSHOTS_QUERY = BodyQuery(
    PatientSnapshot,
    SELECT_PATIENTS,
    caller_fields=(
        "providers",
        "orders",
        "administrations",
        "last_given",
        "announcements",
        "anticoagulation",
        "absences",
        "feed_refusals",
        "acknowledgements",
    ),
)


def list_subject_ids(snapshot: Body) -> Iterator[UUID]:
    """Yield the ids of the records that an acknowledgement can refer to."""
    for administration in snapshot.administrations:
        yield administration.id
        for report in administration.reports:
            yield report.id
    yield from (refusal.id for refusal in snapshot.feed_refusals)
    yield from (measurement.id for measurement in snapshot.anticoagulation.measurements)
    if advice := snapshot.anticoagulation.current_advice:
        yield advice.id


async def list_snapshots(
    session: AsyncSession, *, actor: Actor, patient_ids: Sequence[UUID], now: datetime
) -> list[Body]:
    """Omits the patients of other teams."""
    # The revisions are read first. Data that is newer than its revision is fetched once more,
    # whereas a revision that is newer than its data would hide a change from the app.
    params = {"team_ids": actor.team_ids, "patient_ids": patient_ids}
    snapshots = await SNAPSHOTS_QUERY.fetch_bodies(session, params)
    if not snapshots:
        return []

    ids = [snapshot.id for snapshot in snapshots]
    today = now.astimezone(actor.time_zone).date()
    providers = await list_linked_providers(session, patient_ids=ids)
    orders = await list_active_orders_by_patient(session, patient_ids=ids, today=today)
    last_given = await list_last_given_by_patient(session, patient_ids=ids, now=now)
    announcements = await list_announcements_by_patient(session, patient_ids=ids, user_id=actor.id)
    summaries = await get_summaries_by_patient(session, patient_ids=ids, user_id=actor.id, now=now)
    absences = await list_absences_by_patient(session, patient_ids=ids, now=now)
    refusals = await list_refusals_by_patient(session, patient_ids=ids)
    administrations = await list_administrations_by_patient(
        session, actor=actor, patient_ids=ids, now=now
    )
    for snapshot in snapshots:
        snapshot.providers = providers[snapshot.id]
        snapshot.orders = orders[snapshot.id]
        snapshot.administrations = administrations[snapshot.id]
        snapshot.last_given = last_given[snapshot.id]
        snapshot.announcements = announcements[snapshot.id]
        snapshot.anticoagulation = summaries[snapshot.id]
        snapshot.absences = absences[snapshot.id]
        snapshot.feed_refusals = refusals[snapshot.id]

    subject_ids = [subject for snapshot in snapshots for subject in list_subject_ids(snapshot)]
    acknowledgements = await list_acknowledgements_by_patient(
        session, patient_ids=ids, subject_ids=subject_ids, now=now
    )
    for snapshot in snapshots:
        snapshot.acknowledgements = acknowledgements[snapshot.id]
    return snapshots
