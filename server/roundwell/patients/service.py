"""Team-scoped reads of patients, and the row lock that every write takes first."""

from datetime import date
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.auth.dependencies import Actor
from roundwell.errors import NotFoundError
from roundwell.organisations.models import Organisation
from roundwell.patients.models import Patient

# Array parameters keep a statement's text, and so its prepared plan, the same for any length.
ANY_TEAM_ID = any_(bindparam("team_ids", type_=ARRAY(Uuid)))
ANY_PATIENT_ID = any_(bindparam("patient_ids", type_=ARRAY(Uuid)))

IS_TEAM_PATIENT = col(Patient.team_id) == ANY_TEAM_ID
INCREMENT_REVISION = update(Patient).values(revision=col(Patient.revision) + 1)

LOCK_PATIENT = (
    INCREMENT_REVISION.where(col(Patient.id) == bindparam("patient_id"))
    .returning(Patient)
    .execution_options(populate_existing=True, synchronize_session=False)
)
LOCK_TEAM_PATIENT = LOCK_PATIENT.where(IS_TEAM_PATIENT)
SELECT_TEAM_PATIENT = select(Patient).where(Patient.id == bindparam("patient_id"), IS_TEAM_PATIENT)


def require_patient(patient: Patient | None, patient_id: UUID) -> Patient:
    if patient is None:
        raise NotFoundError(f"patient {patient_id} was not found")
    return patient


async def lock_patient(session: AsyncSession, *, patient_id: UUID) -> Patient:
    """Lock the patient until the commit and increment its revision. Checks no access."""
    result = await session.exec(LOCK_PATIENT, params={"patient_id": patient_id})
    return require_patient(result.scalar(), patient_id)


async def lock_team_patient(session: AsyncSession, *, actor: Actor, patient_id: UUID) -> Patient:
    """Like `lock_patient`, for a patient of one of the actor's teams."""
    params = {"patient_id": patient_id, "team_ids": actor.team_ids}
    result = await session.exec(LOCK_TEAM_PATIENT, params=params)
    return require_patient(result.scalar(), patient_id)


async def get_team_patient(session: AsyncSession, *, actor: Actor, patient_id: UUID) -> Patient:
    params = {"patient_id": patient_id, "team_ids": actor.team_ids}
    result = await session.exec(SELECT_TEAM_PATIENT, params=params)
    return require_patient(result.first(), patient_id)


async def find_patient(
    session: AsyncSession, *, organisation_id: UUID, care_number: str
) -> Patient | None:
    result = await session.exec(
        select(Patient).where(
            Patient.organisation_id == organisation_id, Patient.care_number == care_number
        )
    )
    return result.first()


async def lock_or_create_patient(
    session: AsyncSession, *, organisation_id: UUID, care_number: str, name: str, birth_date: date
) -> Patient:
    """One statement, so that two first messages about a patient create a single row."""
    result = await session.exec(
        insert(Patient)
        .values(
            id=uuid4(),
            organisation_id=organisation_id,
            care_number=care_number,
            name=name,
            birth_date=birth_date,
        )
        .on_conflict_do_update(
            index_elements=["organisation_id", "care_number"],
            set_={"revision": col(Patient.revision) + 1},
        )
        .returning(Patient)
        .execution_options(populate_existing=True)
    )
    patient: Patient = result.scalar_one()
    return patient


async def get_time_zone(session: AsyncSession, *, organisation_id: UUID) -> ZoneInfo:
    organisation = await session.get_one(Organisation, organisation_id)
    return ZoneInfo(organisation.time_zone)
