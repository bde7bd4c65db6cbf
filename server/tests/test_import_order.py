"""A package imports only the packages that precede it in `PACKAGE_ORDER`."""

import ast

import pytest

from tests.support.database import SERVER_DIRECTORY

SOURCE_DIRECTORY = SERVER_DIRECTORY / "roundwell"
PACKAGE_ORDER = [
    "middleware",
    "organisations",
    "audit",
    "auth",
    "deliveries",
    "live",
    "account_requests",
    "patients",
    "orders",
    "announcements",
    "anticoagulation",
    "administrations",
    "double_checks",
    "linking",
    "profiles",
    "advice_updates",
    "attention",
    "feeds",
    "snapshots",
    "reports",
    "operations",
    "cli",
]


def list_imported_modules(path):
    """Return names without the `roundwell.` prefix, such as `orders.models`."""
    names = set()
    for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
        if isinstance(node, ast.ImportFrom):
            names |= {node.module, *(f"{node.module}.{alias.name}" for alias in node.names)}
        elif isinstance(node, ast.Import):
            names |= {alias.name for alias in node.names}
    return {name.removeprefix("roundwell.") for name in names if name.startswith("roundwell.")}


def test_every_package_has_a_position():
    packages = [path.parent.name for path in SOURCE_DIRECTORY.glob("*/__init__.py")]

    assert sorted(packages) == sorted(PACKAGE_ORDER)


@pytest.mark.parametrize("package", PACKAGE_ORDER)
def test_package_imports_no_later_package(package):
    later_packages = set(PACKAGE_ORDER[PACKAGE_ORDER.index(package) + 1 :])

    imported_packages = {
        name.partition(".")[0]
        for path in (SOURCE_DIRECTORY / package).rglob("*.py")
        for name in list_imported_modules(path)
    }

    assert imported_packages & later_packages == set()
