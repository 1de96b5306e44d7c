from tussock.cli import app

app(prog_name="tussock")
