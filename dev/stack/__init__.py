"""The local server stack and its stand-ins."""
