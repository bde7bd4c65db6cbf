from pydantic import Field

from roundwell.administrations.schemas import AdministrationResponse, LastGiven
from roundwell.announcements.schemas import AnnouncementResponse
from roundwell.anticoagulation.schemas import AnticoagulationSummary
from roundwell.attention.schemas import AcknowledgementResponse
from roundwell.orders.schemas import FeedRefusalResponse, OrderResponse
from roundwell.patients.schemas import AbsenceResponse, PatientResponse, ProviderResponse


class PatientSnapshot(PatientResponse):
    allergies: list[str] | None = Field(description="Null: not recorded. Empty: none known.")
    providers: list[ProviderResponse]
    orders: list[OrderResponse] = Field(description="Active orders that have not ended.")
    administrations: list[AdministrationResponse] = Field(
        description="By dueAt: the last 24 hours through tomorrow, and older ones that still need "
        "attention."
    )
    last_given: list[LastGiven] = Field(
        description="Per order, the latest dose or report that is older than `administrations`."
    )
    announcements: list[AnnouncementResponse] = Field(description="Newest first.")
    anticoagulation: AnticoagulationSummary
    absences: list[AbsenceResponse] = Field(description="Current and planned absences.")
    feed_refusals: list[FeedRefusalResponse] = Field(description="Unresolved refusals.")
    acknowledgements: list[AcknowledgementResponse] = Field(
        description="Those whose subject is in this snapshot, and all of the last 24 hours."
    )
