"""OpenAPI descriptions of the feeds' bodies, which FastAPI can't derive from raw bytes."""

from collections.abc import Mapping
from typing import Any

from pydantic import BaseModel


def describe_request_body(
    model: type[BaseModel], media_type: str = "application/json"
) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that reads `model` from its raw body."""
    return {"requestBody": {"required": True, "content": describe_content(model, media_type)}}


def describe_content(model: type[BaseModel], media_type: str) -> dict[str, Any]:
    schema = model.model_json_schema()
    definitions = schema.pop("$defs", {})
    return {media_type: {"schema": inline_references(schema, definitions)}}


def inline_references(node: object, definitions: Mapping[str, object]) -> object:
    if isinstance(node, list):
        return [inline_references(item, definitions) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return inline_references(definitions[node["$ref"].rpartition("/")[2]], definitions)
    return {key: inline_references(value, definitions) for key, value in node.items()}
