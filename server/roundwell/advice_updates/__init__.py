"""Changes of the current advice and their effect on the round: the advice feed, retraction."""
