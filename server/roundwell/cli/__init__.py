"""The employer administrator's command line: `python -m roundwell.cli`."""
