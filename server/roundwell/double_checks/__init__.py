"""Requests for, and decisions on, the double check of a high-risk dose."""
