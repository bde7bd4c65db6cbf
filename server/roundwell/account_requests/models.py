from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from roundwell.tables import Table


class AccountRequest(Table, table=True):
    __tablename__ = "account_request"

    id: UUID = Field(primary_key=True)
    name: str
    email: str
    # As typed; they need not match an existing organisation or team.
    organisation: str
    team: str
    created_at: datetime
