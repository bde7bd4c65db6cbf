"""Roundwell's API, worker and administration commands."""
