"""`npm run flask`: the `flask` command, on the development stack's database."""

import os

from flask.cli import main

from dev.stack.environment import Stack, build_environment

if __name__ == "__main__":
    os.environ.update(build_environment(Stack()), FLASK_APP="dev.stack.entry:app")
    main()
