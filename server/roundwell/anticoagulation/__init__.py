"""INR measurements and dosing advice."""
