"""Patients, their team scope and the lock that orders all writes."""
