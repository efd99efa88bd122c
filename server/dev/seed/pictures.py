"""Draws the rabbit pictures of the seed data."""

from dataclasses import dataclass
from random import Random

from PIL import Image, ImageDraw, ImageFilter, ImageOps

# Drawn at twice the output size, because Pillow's shapes are not antialiased.
CANVAS_SIZE = (2400, 1800)
HORIZON_Y = 1150
INK_COLOR = "#33292A"
PINK_COLOR = "#E8A3A0"

Point = tuple[int, int]


@dataclass(frozen=True)
class Coat:
    base: str
    shade: str
    light: str
    has_lop_ears: bool = False


@dataclass(frozen=True)
class Scene:
    sky_top: str
    sky_bottom: str
    hills: str
    ground: str
    accent: str


COATS = {
    "Clover": Coat("#E5B886", "#B9824D", "#FBF0E0", has_lop_ears=True),
    "Pepper": Coat("#C4C8CF", "#989FAB", "#F3F3F5"),
    "Maple": Coat("#FAF3E8", "#DFCFB8", "#FFFFFF"),
}

SCENES = {
    "meadow": Scene("#8CC9E6", "#E6F4E4", "#8FC48C", "#69AA6B", "#FFF4C2"),
    "sunset": Scene("#7A6FB0", "#FBC48C", "#8C7F72", "#5F7F5B", "#FFD9A0"),
    "autumn": Scene("#F0C987", "#FBEBCB", "#D9904F", "#A9643A", "#F4B63F"),
    "snow": Scene("#7FA8CF", "#DDEAF4", "#B9D0E4", "#D8E6F2", "#FFFFFF"),
    "night": Scene("#152233", "#35587A", "#2C5350", "#23423F", "#F1E2AC"),
    "blossom": Scene("#F2BCCB", "#FCEDE3", "#B5D29A", "#8DBB7C", "#F9D3DE"),
}


def draw_picture(coat: Coat, scene: Scene, random: Random) -> Image.Image:
    """Return a 1200x900 picture. `random` varies the composition."""
    canvas = _draw_landscape(scene, random)
    position = (random.randint(1080, 1320), random.randint(820, 900))
    _draw_body(canvas, coat, position)
    _draw_head(canvas, coat, position, tilt=random.randint(-12, 12))
    _draw_flowers(canvas, scene, random)
    return canvas.reduce(2)


def _draw_ellipse(
    canvas: Image.Image, center: Point, radii: Point, color: str, angle: int = 0
) -> None:
    mask = Image.new("L", (2 * radii[0], 2 * radii[1]))
    ImageDraw.Draw(mask).ellipse((0, 0, *mask.size), fill=255)
    mask = mask.rotate(angle, Image.Resampling.BILINEAR, expand=True)
    canvas.paste(color, (center[0] - mask.width // 2, center[1] - mask.height // 2), mask)


def _draw_landscape(scene: Scene, random: Random) -> Image.Image:
    width = CANVAS_SIZE[0]
    canvas = Image.new("RGB", CANVAS_SIZE, scene.ground)
    gradient = Image.linear_gradient("L").resize((width, HORIZON_Y))
    canvas.paste(ImageOps.colorize(gradient, scene.sky_top, scene.sky_bottom))
    sun_center = (random.choice([560, 1840]), random.randint(300, 620))
    _draw_ellipse(canvas, sun_center, (170, 170), "#FFF3CF")
    for hill_x in (250, 1200, 2150):
        _draw_ellipse(canvas, (hill_x, 1250), (800, random.randint(280, 480)), scene.hills)
    _draw_ellipse(canvas, (width // 2, 1750), (2200, 620), scene.ground)
    for _ in range(40):
        center = (random.randint(0, width), random.randint(HORIZON_Y + 150, 1750))
        _draw_ellipse(canvas, center, (20, 11), scene.accent, random.randint(-30, 30))
    return canvas.filter(ImageFilter.BoxBlur(5))


def _draw_body(canvas: Image.Image, coat: Coat, position: Point) -> None:
    x, y = position
    ImageDraw.Draw(canvas, "RGBA").ellipse((x - 500, y + 610, x + 500, y + 750), fill="#00000028")
    _draw_ellipse(canvas, (x + 390, y + 520), (100, 100), coat.light)
    for side in (-1, 1):
        _draw_ellipse(canvas, (x + side * 215, y + 490), (170, 190), coat.shade)
    _draw_ellipse(canvas, (x, y + 380), (285, 305), coat.base)
    _draw_ellipse(canvas, (x, y + 390), (150, 210), coat.light)
    for side in (-1, 1):
        _draw_ellipse(canvas, (x + side * 300, y + 650), (125, 50), coat.base, side * -8)
        _draw_ellipse(canvas, (x + side * 85, y + 660), (75, 50), coat.light)


def _draw_head(canvas: Image.Image, coat: Coat, position: Point, tilt: int) -> None:
    x = y = 750
    head = Image.new("RGBA", (2 * x, 2 * y), f"{coat.base}00")
    for side in (-1, 1):
        if not coat.has_lop_ears:
            _draw_ellipse(head, (x + side * 140, y - 400), (90, 280), coat.base, side * -10)
            _draw_ellipse(head, (x + side * 140, y - 400), (44, 200), PINK_COLOR, side * -10)
    _draw_ellipse(head, (x, y), (275, 240), coat.base)
    for side in (-1, 1):
        _draw_ellipse(head, (x + side * 55, y + 105), (85, 72), coat.light)
        _draw_ellipse(head, (x + side * 120, y - 15), (30, 36), INK_COLOR)
        _draw_ellipse(head, (x + side * 120 + 9, y - 28), (10, 10), "#FFFFFF")
        if coat.has_lop_ears:
            _draw_ellipse(head, (x + side * 285, y + 45), (90, 250), coat.shade, side * 16)
    _draw_ellipse(head, (x, y + 58), (32, 22), PINK_COLOR)
    draw = ImageDraw.Draw(head)
    draw.arc((x - 70, y + 45, x + 3, y + 125), 0, 130, INK_COLOR, 7)
    draw.arc((x - 3, y + 45, x + 70, y + 125), 50, 180, INK_COLOR, 7)
    head = head.rotate(tilt, Image.Resampling.BILINEAR)
    canvas.paste(head, (position[0] - x, position[1] - y), head)


def _draw_flowers(canvas: Image.Image, scene: Scene, random: Random) -> None:
    draw = ImageDraw.Draw(canvas)
    for stem_x in (130, 330, 520, 1880, 2080, 2270):
        center = (stem_x + random.randint(-50, 50), random.randint(1330, 1620))
        draw.line([(stem_x, CANVAS_SIZE[1]), center], "#3F6F4A", 14)
        for angle in (0, 60, 120):
            _draw_ellipse(canvas, center, (80, 27), scene.accent, angle)
        _draw_ellipse(canvas, center, (26, 26), "#D98E32")
