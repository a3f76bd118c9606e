from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app

from humula.core.database import db


def run_concurrently(*functions):
    """Start the functions together, each on its own connection, and return their results."""
    contexts = [current_app.app_context() for _ in functions]
    barrier = Barrier(len(functions))

    def run_function(function, context):
        with context:
            db.session.connection()
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(run_function, functions, contexts))
    db.session.expire_all()
    return results
