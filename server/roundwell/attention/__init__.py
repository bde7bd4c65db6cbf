"""Acknowledgements and alerts for items that need the team's attention."""
