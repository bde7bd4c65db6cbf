from fastapi import APIRouter

router = APIRouter(tags=["double checks"])
