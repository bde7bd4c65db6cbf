from roundwell.cli.app import app

app(prog_name="python -m roundwell.cli")
