from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from roundwell.tables import Table


class Photo(Table, table=True):
    """A photo of a prepared dose. Its file is in the photo directory."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    administration_id: UUID = Field(foreign_key="administration.id", index=True)
    uploaded_by: UUID = Field(foreign_key="app_user.id")
    created_at: datetime = Field(index=True)
