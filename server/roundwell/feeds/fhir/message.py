"""The resources of one message, and the references between them."""

import re
from collections import defaultdict
from dataclasses import dataclass, field, replace
from functools import cached_property
from typing import TypeVar, cast

from pydantic import Field

from roundwell.feeds.fhir.datatypes import Code, FhirModel, Reference
from roundwell.feeds.fhir.errors import ElementError, prefix_errors, validate_element
from roundwell.feeds.fhir.resources import MAX_ENTRIES, Bundle

ElementModel = TypeVar("ElementModel", bound=FhirModel)

VERSION_SUFFIX_PATTERN = re.compile(r"/_history/[^/]+$")


class ResourceIdentity(FhirModel):
    resource_type: Code


class Container(FhirModel):
    contained: list[dict[str, object]] = Field(default_factory=list, max_length=MAX_ENTRIES)


@dataclass(frozen=True)
class Entry:
    # The resource's FHIRPath, such as Bundle.entry[2].resource.
    path: str
    # In lower case.
    resource_type: str
    id: str | None
    document: object
    full_url: str | None = None
    parsed: dict[type[FhirModel], FhirModel] = field(default_factory=dict, compare=False)

    def parse(self, model: type[ElementModel]) -> ElementModel:
        """Validate once for each model: many references can point to one large resource."""
        if model not in self.parsed:
            with prefix_errors(self.path):
                self.parsed[model] = validate_element(model, self.document)
        return cast(ElementModel, self.parsed[model])

    @cached_property
    def contained(self) -> "list[Entry]":
        return [
            build_entry(f"{self.path}.contained[{index}]", document)
            for index, document in enumerate(self.parse(Container).contained)
        ]


def build_entry(path: str, document: object, full_url: str | None = None) -> Entry:
    with prefix_errors(path):
        identity = validate_element(ResourceIdentity, document)
    return Entry(path, identity.resource_type, identity.id, document, full_url)


class Message:
    def __init__(self, entries: list[Entry]) -> None:
        self.entries = entries
        self.entries_by_reference: dict[str, list[Entry]] = defaultdict(list)
        for entry in entries:
            references = {entry.full_url}
            if entry.id:
                # "#id" is for contained resources, but senders also use it between entries.
                references |= {f"{entry.resource_type}/{entry.id}", f"#{entry.id}"}
            for reference in filter(None, references):
                self.entries_by_reference[fold_reference(reference)].append(entry)

    def list_entries(self, resource_type: str) -> list[Entry]:
        return [entry for entry in self.entries if entry.resource_type == resource_type.lower()]

    def resolve(self, reference: Reference, source: Entry, resource_type: str) -> Entry | None:
        """Return the resource that `reference` in `source` points to, if the message holds it."""
        target = fold_reference(reference.reference or "")
        contained = [entry for entry in source.contained if target == f"#{entry.id}"]
        matches = [
            entry
            for entry in contained or self.entries_by_reference.get(target, [])
            if entry.resource_type == resource_type.lower()
        ]
        if any(entry.document != matches[0].document for entry in matches):
            raise ElementError(source.path, f"{target!r} matches several different resources")
        return matches[0] if matches else None


def fold_reference(reference: str) -> str:
    """Drop the version, and put the resource type in lower case. Ids are case-sensitive."""
    prefix, separator, resource_id = VERSION_SUFFIX_PATTERN.sub("", reference).rpartition("/")
    return f"{prefix.lower()}{separator}{resource_id}"


def read_message(document: object) -> Message:
    root = build_entry("Resource", document)
    if root.resource_type == "medicationrequest":
        return Message([replace(root, path="MedicationRequest")])
    if root.resource_type != "bundle":
        raise ElementError(
            "Resource.resourceType",
            f"must be MedicationRequest or Bundle, got {root.resource_type!r}",
        )
    return Message(list_bundle_entries(replace(root, path="Bundle").parse(Bundle)))


def list_bundle_entries(bundle: Bundle) -> list[Entry]:
    entries = []
    for index, bundle_entry in enumerate(bundle.entry):
        path = f"Bundle.entry[{index}]"
        if bundle_entry.request.method in ("delete", "patch"):
            raise ElementError(
                f"{path}.request.method",
                "DELETE and PATCH are not supported; send the whole request with its new status",
            )
        entry = build_entry(f"{path}.resource", bundle_entry.resource, bundle_entry.full_url)
        if entry.resource_type == "bundle":
            raise ElementError(entry.path, "a nested Bundle is not supported")
        entries.append(entry)
    return entries
