from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.account_requests.models import AccountRequest
from roundwell.account_requests.schemas import AccountRequestForm
from roundwell.deliveries.service import enqueue_mail
from roundwell.organisations.lookup import find_organisation

# What the requester typed goes in the body only, never in a header.
MAIL_SUBJECT = "Roundwell account request"
MAIL_BODY = """Someone has asked for a Roundwell account.

Name: {name}
Work email: {email}
Organisation: {organisation}
Team: {team}

Anyone can send this form. Check who they are before you create the account.
"""


async def create_account_request(
    session: AsyncSession, *, form: AccountRequestForm, fallback_email: str, now: datetime
) -> None:
    fields = {name: " ".join(text.split()) for name, text in form if isinstance(text, str)}
    result = await session.exec(
        insert(AccountRequest).values(id=form.id, created_at=now, **fields).on_conflict_do_nothing()
    )
    if result.rowcount == 0:
        return
    organisation = await find_organisation(session, name=form.organisation)
    administrator_email = organisation.administrator_email if organisation else None
    await enqueue_mail(
        session,
        subject_id=form.id,
        recipient=administrator_email or fallback_email,
        subject=MAIL_SUBJECT,
        body=MAIL_BODY.format_map(fields),
        now=now,
    )


async def list_account_requests(session: AsyncSession) -> list[AccountRequest]:
    statement = select(AccountRequest).order_by(col(AccountRequest.created_at))
    return list(await session.exec(statement))
