"""The extensions of a MedicationRequest that the feed reads."""

from dataclasses import dataclass

from roundwell.feeds.fhir.datatypes import Extension, Period
from roundwell.feeds.fhir.errors import ElementError, prefix_errors, validate_element
from roundwell.orders.models import DoseSource

# FHIR requires a URL here, not a URN. The reserved top-level domain belongs to nobody (RFC 2606).
OWN_URL_PREFIX = "https://roundwell.invalid/fhir/StructureDefinition/"
HIGH_RISK_URL = f"{OWN_URL_PREFIX}high-risk"
DOSE_SOURCE_URL = f"{OWN_URL_PREFIX}dose-source"
# R5's elements as R4 extensions, and the Dutch period of use.
RENDERED_DOSAGE_SUFFIX = "extension-MedicationRequest.renderedDosageInstruction"
PERIOD_SUFFIXES = (
    "extension-MedicationRequest.effectiveDosePeriod",
    "ext-TimeInterval.Period",
    "PeriodOfUse",
)


@dataclass
class RequestExtensions:
    # Without the extension a double check is required, which is the safe error.
    is_high_risk: bool = True
    dose_source: DoseSource = DoseSource.ORDER
    rendered_dosage: str | None = None
    period: Period | None = None


def read_extensions(extensions: list[Extension]) -> RequestExtensions:
    result = RequestExtensions()
    own_urls = set()
    for index, extension in enumerate(extensions):
        with prefix_errors(f"extension[{index}]"):
            url = extension.url.lower()
            if url in own_urls:
                raise ElementError("url", f"{extension.url!r} occurs twice")
            if url.startswith(OWN_URL_PREFIX.lower()):
                own_urls.add(url)
                apply_own_extension(extension, result)
            elif extension.url.endswith(RENDERED_DOSAGE_SUFFIX):
                result.rendered_dosage = extension.value_markdown
            elif extension.url.endswith(PERIOD_SUFFIXES):
                with prefix_errors("valuePeriod"):
                    result.period = validate_element(Period, extension.value_period)
    return result


def apply_own_extension(extension: Extension, result: RequestExtensions) -> None:
    if extension.url.lower() == HIGH_RISK_URL.lower():
        if extension.value_boolean is None:
            raise ElementError("valueBoolean", "is required")
        result.is_high_risk = extension.value_boolean
    elif extension.url.lower() == DOSE_SOURCE_URL.lower():
        if extension.value_code not in list(DoseSource):
            raise ElementError("valueCode", "must be order or advice")
        result.dose_source = DoseSource(extension.value_code)
    else:
        raise ElementError("url", f"must be {HIGH_RISK_URL} or {DOSE_SOURCE_URL}")
