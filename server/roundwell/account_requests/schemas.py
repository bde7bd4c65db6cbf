from uuid import UUID, uuid4

from pydantic import EmailStr, Field

from roundwell.schemas import ApiRequest, ApiResponse, ShortText


class AccountRequestForm(ApiRequest):
    id: UUID = Field(default_factory=uuid4)
    name: ShortText
    email: EmailStr
    organisation: ShortText
    team: ShortText


class AccountRequestReceipt(ApiResponse):
    id: UUID
