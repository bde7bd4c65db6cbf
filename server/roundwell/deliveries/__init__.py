"""Outgoing HTTP, push and mail messages, stored first and sent by the worker."""
