"""Prints the OpenAPI document, from which the app's types are generated."""

import json
from typing import Any

from fastapi.openapi.constants import REF_TEMPLATE

from roundwell.deliveries.schemas import PushData
from roundwell.routes import create_api


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    # No route returns PushData: it reaches the app inside a notification.
    push_schema = PushData.model_json_schema(mode="serialization", ref_template=REF_TEMPLATE)
    document["components"]["schemas"] |= push_schema.pop("$defs") | {"PushData": push_schema}
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
