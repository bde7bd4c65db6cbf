"""The operations of the OpenAPI document, and the check of a response against one."""

from dataclasses import dataclass

from jsonschema import Draft202012Validator

from roundwell.openapi import build_openapi_document

DOCUMENT = build_openapi_document()


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def name(self):
        return self.definition["operationId"]

    @property
    def media_type(self):
        return next(iter(self.definition.get("requestBody", {}).get("content", {})), None)

    def build_request_schema(self):
        """Describe the whole request as one object with `path`, `query` and `body`."""
        parts = {"path": {"properties": {}}, "query": {"properties": {}}}
        for parameter in self.definition.get("parameters", []):
            parts[parameter["in"]]["properties"][parameter["name"]] = parameter["schema"]
        if self.media_type:
            parts["body"] = self.definition["requestBody"]["content"][self.media_type]["schema"]
        return {"properties": parts}

    def list_violations(self, response):
        status = str(response.status_code)
        responses = self.definition["responses"]
        documented = responses.get(status) or responses.get(f"{status[0]}XX")
        if documented is None or response.is_server_error:
            return [f"unexpected status {status}"]
        if "content" not in documented:
            return ["undocumented body"] if response.content else []
        media_type = response.headers["Content-Type"]
        if media_type not in documented["content"]:
            return [f"undocumented media type {media_type} for status {status}"]
        if not media_type.endswith("json"):
            return []
        schema = documented["content"][media_type]["schema"]
        validator = Draft202012Validator(
            schema | {"components": DOCUMENT["components"]},
            format_checker=Draft202012Validator.FORMAT_CHECKER,
        )
        return [error.message for error in validator.iter_errors(response.json())]


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]


def resolve_schema(schema):
    """Follow a reference, and take the non-null alternative of an optional value."""
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema
