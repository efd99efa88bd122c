"""Flask extensions that other modules import. create_app binds them to the app."""

from flask_compress import Compress
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_sqlalchemy import SQLAlchemy

from hayloft.database import Base

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
compress = Compress()
limiter = Limiter(get_remote_address)
