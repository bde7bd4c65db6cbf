"""Generated doses and the events that sign them."""
