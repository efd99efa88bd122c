from hayloft.milestones.models import Milestone
from hayloft.milestones.schemas import MilestoneCreateSchema, MilestoneSchema, MilestoneUpdateSchema
from hayloft.records.collection import RABBIT_PARENT, Collection

MILESTONES = Collection(
    model=Milestone,
    schema=MilestoneSchema,
    create_schema=MilestoneCreateSchema,
    update_schema=MilestoneUpdateSchema,
    parent=RABBIT_PARENT,
)
