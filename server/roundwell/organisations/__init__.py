"""Organisations with their teams, users and providers."""
