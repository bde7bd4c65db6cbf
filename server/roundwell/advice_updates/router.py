from fastapi import APIRouter

router = APIRouter(tags=["advice updates"])
