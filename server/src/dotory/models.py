"""Imports every feature's models, so that `metadata` describes the whole schema."""

import dotory.account.models
import dotory.achievements.models
import dotory.auth.models
import dotory.providers.models
import dotory.records.models
import dotory.regions.models  # noqa: F401
from dotory.database import Base

metadata = Base.metadata
