from kitted.cli import app

app(prog_name="python -m kitted")
