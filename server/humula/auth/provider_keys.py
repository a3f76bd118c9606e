"""The providers' public keys, cached in Redis."""

import json
import logging
from datetime import timedelta
from typing import cast

import httpx
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import Key, KeySet
from werkzeug.http import parse_cache_control_header

from humula.auth.errors import ProviderUnavailableError
from humula.auth.providers import PROVIDER_TIMEOUT_SECONDS, Provider, get_provider_config
from humula.core.redis_client import build_redis_key, get_redis

MAX_CACHE_SECONDS = 3600
# Keeps tokens with invented key ids from causing one request to the provider each.
MIN_REFETCH_INTERVAL = timedelta(seconds=10)

logger = logging.getLogger(__name__)


def find_provider_key(provider: Provider, key_id: str | None) -> Key:
    """Return the key `key_id`. An unknown id may mean a rotation, so it refreshes the cache."""
    cached_json = cast(str | None, get_redis().get(build_redis_key("provider-keys", provider)))
    if cached_json is not None:
        try:
            return KeySet.import_key_set(json.loads(cached_json)).get_by_kid(key_id)
        except InvalidKeyIdError:
            refetch_key = build_redis_key("provider-keys-refetch", provider)
            if not get_redis().set(refetch_key, 1, ex=MIN_REFETCH_INTERVAL, nx=True):
                raise
    return _fetch_keys(provider).get_by_kid(key_id)


def _fetch_keys(provider: Provider) -> KeySet:
    keys_url = get_provider_config(provider).keys_url
    try:
        response = httpx.get(keys_url, timeout=PROVIDER_TIMEOUT_SECONDS).raise_for_status()
        key_set = KeySet.import_key_set(response.json())
    except (httpx.HTTPError, JoseError, KeyError, ValueError) as error:
        logger.error("Fetching %s failed: %r", keys_url, error)
        raise ProviderUnavailableError from None
    max_age = parse_cache_control_header(response.headers.get("Cache-Control")).max_age
    cache_seconds = min(max_age or MAX_CACHE_SECONDS, MAX_CACHE_SECONDS)
    get_redis().set(build_redis_key("provider-keys", provider), response.text, ex=cache_seconds)
    return key_set
