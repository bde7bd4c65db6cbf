"""Medication orders and their schedules."""
