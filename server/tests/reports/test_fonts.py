import pytest

from roundwell.reports.service import check_fonts


def test_missing_font_is_refused_with_the_name_of_its_setting(settings, tmp_path):
    settings_without_font = settings.model_copy(update={"chart_font_path": tmp_path / "none.ttf"})

    with pytest.raises(ValueError, match="ROUNDWELL_CHART_FONT_PATH"):
        check_fonts(settings_without_font)
