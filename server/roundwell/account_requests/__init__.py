"""Requests for an account, mailed to the employer administrator."""
