from datetime import timedelta

from fastapi import APIRouter, Request

from roundwell.account_requests import service
from roundwell.account_requests.schemas import AccountRequestForm, AccountRequestReceipt
from roundwell.auth.rate_limits import enforce_rate_limit
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.settings import AppSettings

router = APIRouter(tags=["account requests"])


@router.post("/account-requests")
async def create_account_request(
    body: AccountRequestForm, request: Request, session: Database, settings: AppSettings, now: Now
) -> AccountRequestReceipt:
    """Store the request and mail it to the employer administrator."""
    await enforce_rate_limit(
        request,
        name="account requests",
        limit=settings.account_requests_per_hour,
        window=timedelta(hours=1),
        now=now,
    )
    await service.create_account_request(
        session, form=body, fallback_email=settings.fallback_administrator_email, now=now
    )
    return AccountRequestReceipt(id=body.id)
