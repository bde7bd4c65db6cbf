"""Announcements about a patient and their read marks."""
