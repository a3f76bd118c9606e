"""A generated Riyadh in OpenStreetMap format, for development and tests.

The names are real and the positions approximate. The minor streets are invented.
"""

from dev.stack.sample_city.gazetteer import AL_AQIQ, AL_OLAYA
from dev.stack.sample_city.writer import write_sample_city

__all__ = ["AL_AQIQ", "AL_OLAYA", "write_sample_city"]
