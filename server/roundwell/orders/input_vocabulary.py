"""The canonical spelling of dose units, routes and weekdays."""

import re
from collections.abc import Mapping

from roundwell.feed_spellings import fold_code
from roundwell.orders.models import Weekday

# Canonical spelling -> other spellings. Each also matches with a plural "s" or "(s)".
UNIT_SPELLINGS = {
    "mg": ("milligram", "milligramme", "mgm"),
    "mcg": ("µg", "ug", "microgram", "microgramme", "microg"),
    "nanogram": ("ng",),
    "g": ("gram", "gramme", "gm", "grm"),
    "mL": ("millilitre", "milliliter", "cc", "cm3"),
    "L": ("litre", "liter"),
    "units": ("unit", "u", "[u]", "iu", "[iu]", "ie", "ui", "eh", "international unit"),
    "mmol": ("millimole",),
    "mEq": ("milliequivalent",),
    "tablet": ("tab", "tabl", "tbl", "tabletten", "tablette", "comprimé"),
    "capsule": ("cap", "kapsel", "gélule"),
    "drop": ("drp", "[drp]", "gtt", "opdrop", "druppel", "goutte"),
    "patch": ("patches", "patch(es)", "pleister"),
    "suppository": ("suppositories", "supp", "zetpil"),
    "pessary": ("pessaries",),
    "ampoule": ("ampule", "amp"),
    "application": (),
    "dose": (),
    "inhalation": (),
    "injection": (),
    "lozenge": (),
    "puff": (),
    "sachet": (),
    "spray": (),
    "vial": (),
}

ROUTE_SPELLINGS = {
    "oral": ("po", "per os", "by mouth", "orally", "oraal", "voie orale", "swallow"),
    "subcutaneous": ("sc", "sq", "s/c", "subq", "subcut", "subcutaan", "subcutaneously"),
    "intramuscular": ("im", "i/m", "intramusculair", "intramuscularly"),
    "intravenous": ("iv", "i/v", "intraveneus", "intravenously"),
    "sublingual": ("sl", "s/l", "sublinguaal", "sublingually"),
    "rectal": ("pr", "per rectum", "rectaal", "rectally"),
    "vaginal": ("pv", "per vaginam", "vaginaal", "vaginally"),
    "transdermal": ("td", "transdermaal", "transdermally"),
    "topical": ("top", "topically"),
    "inhalation": ("inh", "inhaled", "inhalatie", "by inhalation", "respiratory tract"),
    "nasal": ("intranasal", "nasaal", "nasally"),
}

WEEKDAY_SPELLINGS = {weekday.value: (weekday.name,) for weekday in Weekday}

# "7 kg" is exempt: it names a mark on a dosing syringe.
DOSE_PER_PATTERN = re.compile(
    r"/|\b(per|par|pro)\b|(?<![a-z])(?<!\d )(kg|kilo|m2|m²)|[a-z]-[12]\b", re.IGNORECASE
)
ROUTE_SUFFIX_PATTERN = re.compile(r"( route| use)?( \(qualifier value\))?$")


def fold_spelling(spelling: str) -> str:
    return fold_code(spelling).replace(".", "")


def index_spellings(spellings: Mapping[str, tuple[str, ...]]) -> dict[str, str]:
    return {
        fold_spelling(spelling): canonical
        for canonical, others in spellings.items()
        for spelling in (canonical, *others)
    }


UNITS = index_spellings(UNIT_SPELLINGS)
ROUTES = index_spellings(ROUTE_SPELLINGS)
WEEKDAYS = index_spellings(WEEKDAY_SPELLINGS)


def find_unit(spelling: str) -> str | None:
    folded = fold_spelling(spelling)
    return UNITS.get(folded) or UNITS.get(folded.removesuffix("(s)").removesuffix("s"))


def normalize_unit(unit: str) -> str:
    """Return the canonical unit. An unlisted one keeps its letter case: mU is not MU."""
    if DOSE_PER_PATTERN.search(unit):
        raise ValueError(
            f"must be the unit of one dose, not a rate or a dose per kg or m2, got {unit!r}"
        )
    if not any(character.isalpha() for character in unit):
        raise ValueError(f"must name a unit such as mg or tablet, got {unit!r}")
    return find_unit(unit) or unit


def normalize_route(route: str) -> str:
    name = ROUTE_SUFFIX_PATTERN.sub("", fold_code(route))
    return ROUTES.get(fold_spelling(name), name)


def normalize_weekday(value: object) -> object:
    return WEEKDAYS.get(fold_spelling(value), value) if isinstance(value, str) else value
