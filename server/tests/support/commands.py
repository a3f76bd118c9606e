from flask import current_app

from humula.core.database import db


def run_command(*arguments):
    """Run a `flask` command, and return Click's result."""
    result = current_app.test_cli_runner().invoke(args=list(map(str, arguments)))
    # A command shares the test's session, and a real one would end with its process.
    db.session.rollback()
    return result
