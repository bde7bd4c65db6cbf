"""One attempt at one delivery. No transaction is open while the recipient is called."""

import asyncio
import json
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import httpx
from fastapi.concurrency import run_in_threadpool

from roundwell.clock import Clock
from roundwell.database import SessionFactory
from roundwell.deliveries.mail import send_mail
from roundwell.deliveries.models import Delivery, DeliveryTopic
from roundwell.deliveries.push import build_relay_message
from roundwell.deliveries.signatures import compute_signature
from roundwell.organisations.models import Organisation, Provider, User
from roundwell.settings import Settings

HTTP_TIMEOUT_SECONDS = 15
PUSH_LIFETIME = timedelta(minutes=30)


@dataclass(frozen=True)
class SendFailure:
    # Stored and logged, so it never quotes the message or the recipient's answer.
    reason: str
    is_permanent: bool = False


def create_http_client() -> httpx.AsyncClient:
    # With a connection limit, slow recipients could use up the pool of the others.
    return httpx.AsyncClient(
        timeout=HTTP_TIMEOUT_SECONDS, limits=httpx.Limits(max_connections=None)
    )


@dataclass(frozen=True)
class Sender:
    """Reads addresses and secrets at each attempt, so that a corrected setting takes effect."""

    session_factory: SessionFactory
    http_client: httpx.AsyncClient
    settings: Settings
    clock: Clock

    async def send_delivery(self, delivery: Delivery) -> SendFailure | None:
        try:
            match delivery.topic:
                case DeliveryTopic.MAIL:
                    await run_in_threadpool(send_mail, delivery, self.settings)
                    return None
                case DeliveryTopic.PUSH:
                    return await self.send_push(delivery)
                case DeliveryTopic.INR | DeliveryTopic.ANNOUNCEMENT:
                    return await self.send_provider_message(delivery)
        # OSError covers timeouts and smtplib's errors.
        except (httpx.HTTPError, httpx.InvalidURL, OSError) as error:
            return SendFailure(type(error).__name__)

    async def send_provider_message(self, delivery: Delivery) -> SendFailure | None:
        async with self.session_factory() as session:
            provider = await session.get_one(Provider, delivery.provider_id)
        return await self.post_document(
            delivery, delivery.payload, url=provider.delivery_url, secret=provider.signing_secret
        )

    async def send_push(self, delivery: Delivery) -> SendFailure | None:
        if self.clock() - delivery.created_at > PUSH_LIFETIME:
            return SendFailure("the notification is outdated", is_permanent=True)
        async with self.session_factory() as session:
            user = await session.get_one(User, delivery.subject_id)
            organisation = await session.get_one(Organisation, user.organisation_id)
        if user.push_token is None:
            return SendFailure("the user has no push token", is_permanent=True)
        return await self.post_document(
            delivery,
            build_relay_message(user, delivery.payload),
            url=organisation.push_relay_url,
            secret=organisation.push_relay_secret,
        )

    async def post_document(
        self, delivery: Delivery, document: dict[str, Any], *, url: str | None, secret: str | None
    ) -> SendFailure | None:
        if url is None or secret is None:
            return SendFailure("the recipient has no delivery URL or no signing secret")
        body = json.dumps(document, ensure_ascii=False).encode()
        timestamp = str(int(self.clock().timestamp()))
        is_fhir = delivery.topic == DeliveryTopic.INR
        headers = {
            "Content-Type": "application/fhir+json" if is_fhir else "application/json",
            "Idempotency-Key": str(delivery.id),
            "Roundwell-Topic": delivery.topic.value,
            "Roundwell-Timestamp": timestamp,
            "Roundwell-Signature": compute_signature(
                secret=secret, timestamp=timestamp, idempotency_key=str(delivery.id), body=body
            ),
        }
        # httpx's timeout applies to each read; this one keeps the whole call within the lease.
        async with (
            asyncio.timeout(HTTP_TIMEOUT_SECONDS),
            self.http_client.stream("POST", url, content=body, headers=headers) as response,
        ):
            return None if response.is_success else SendFailure(f"HTTP {response.status_code}")
