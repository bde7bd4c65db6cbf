"""The providers that a patient is linked to."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, union
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.orders.models import MedicationOrder
from roundwell.organisations.models import Provider, ProviderKind
from roundwell.patients.models import Patient
from roundwell.patients.schemas import ProviderResponse
from roundwell.patients.service import ANY_PATIENT_ID
from roundwell.rows import fetch_rows, group_rows, list_columns

PROVIDER_COLUMNS = list_columns(Provider, ProviderResponse)
SELECT_PHARMACIES = (
    select(col(MedicationOrder.patient_id), *PROVIDER_COLUMNS)
    .join_from(MedicationOrder, Provider)
    .where(col(MedicationOrder.patient_id) == ANY_PATIENT_ID)
)
SELECT_ANTICOAGULATION_SERVICES = (
    select(col(Patient.id).label("patient_id"), *PROVIDER_COLUMNS)
    .join_from(Patient, Provider, col(Provider.organisation_id) == Patient.organisation_id)
    .where(
        col(Patient.id) == ANY_PATIENT_ID,
        col(Patient.anticoagulant),
        col(Provider.kind) == ProviderKind.ANTICOAGULATION,
    )
)
SELECT_PROVIDERS = union(SELECT_PHARMACIES, SELECT_ANTICOAGULATION_SERVICES).order_by(
    "kind", "name"
)


async def list_linked_providers(
    session: AsyncSession, *, patient_ids: Sequence[UUID]
) -> dict[UUID, list[ProviderResponse]]:
    """Return each pharmacy that sent an order and, if anticoagulated, the service."""
    rows = await fetch_rows(session, SELECT_PROVIDERS, {"patient_ids": patient_ids})
    return group_rows(rows, "patient_id", ProviderResponse.model_validate)
