"""The monthly administration chart."""
