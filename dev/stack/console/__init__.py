"""The dev console: a page and a JSON API that control the running stack."""
