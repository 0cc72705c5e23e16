"""Render the bundled video and its poster. Requires ffmpeg with libx264 on PATH."""

import math
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

from PIL import Image, ImageDraw, ImageFont

PROJECT_DIRECTORY = Path(__file__).resolve().parents[2]
FONT_PATH = PROJECT_DIRECTORY / "src/assets/fonts/Rubik-Medium.ttf"
VIDEO_PATH = PROJECT_DIRECTORY / "server/evenday/exercises/content/even-breathing.mp4"

FRAME_RATE = 24
CYCLE_FRAME_COUNT = 10 * FRAME_RATE
CYCLE_COUNT = 6
# Frames are drawn at twice the output size, because ImageDraw does not antialias shapes.
CANVAS_SIZE = (1280, 720)
CENTRE = (640, 360)
# Colour, radius after exhaling and radius after inhaling.
CIRCLES = [("#1B5F7C", 190, 330), ("#2A8796", 170, 275), ("#62DDD8", 150, 220)]


def draw_frame(expansion: float, label: str) -> Image.Image:
    canvas = Image.new("RGB", CANVAS_SIZE, "#12496B")
    draw = ImageDraw.Draw(canvas)
    for colour, min_radius, max_radius in CIRCLES:
        draw.circle(CENTRE, min_radius + (max_radius - min_radius) * expansion, fill=colour)
    draw.text(CENTRE, label, fill="#0B1B2B", font=ImageFont.truetype(FONT_PATH, 44), anchor="mm")
    return canvas.reduce(2)


def render_video() -> None:
    with TemporaryDirectory() as frame_directory:
        for index in range(CYCLE_FRAME_COUNT):
            phase = index / CYCLE_FRAME_COUNT
            expansion = (1 - math.cos(math.tau * phase)) / 2
            label = "Breathe in" if phase < 0.5 else "Breathe out"
            draw_frame(expansion, label).save(f"{frame_directory}/{index}.png")
        input_options = f"-y -v error -framerate {FRAME_RATE} -stream_loop {CYCLE_COUNT - 1}"
        output_options = "-c:v libx264 -preset slow -crf 31 -pix_fmt yuv420p -movflags +faststart"
        command = ["ffmpeg", *input_options.split(), "-i", f"{frame_directory}/%d.png"]
        subprocess.run([*command, *output_options.split(), VIDEO_PATH], check=True)


if __name__ == "__main__":
    render_video()
    draw_frame(0.7, "").save(VIDEO_PATH.with_suffix(".jpg"), quality=92)
