"""Linking a patient to a team, and the absences that suspend the round."""
