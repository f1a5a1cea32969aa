import {
  blob,
  box,
  darker,
  disc,
  group,
  lighter,
  line,
  mix,
  oval,
  pile,
  radial,
  scatter,
  type Area,
  type Part,
} from '../core';

/** Strews three shades of one food, with rounded edges and a shadow. */
export function pieces(colour: string, count: number, area: Area, cut: (shade: string) => Part) {
  const shades = [colour, lighter(colour, 0.16), darker(colour, 0.04)].map(cut);
  return scatter(count, area, ...shades)
    .puff(2, mix(colour, '#7a4200', 0.5), 0.35)
    .shadow(2.5, darker(colour, 0.85));
}

export const dice = (colour: string, count: number, area: Area, size = 22) =>
  pieces(colour, count, area, (shade) => box(size, size * 0.85, size / 5, shade));

export const chunks = (colour: string, count: number, area: Area, size = 16) =>
  pieces(colour, count, area, (shade) => blob(size, shade, 0.32, 7));

export const strips = (colour: string, count: number, area: Area, length = 80, width = 13) =>
  pieces(colour, count, area, (shade) =>
    line(`M${-length / 2} 0Q0 ${-length / 3} ${length / 2} 0`, shade, width),
  );

/** Rounds with a skin, such as potato, cucumber or sausage. */
export const slices = (colour: string, skin: string, count: number, area: Area, radius = 38) =>
  scatter(
    count,
    area,
    group(disc(radius, skin), disc(radius - 3, radial(lighter(colour), colour))).shadow(3),
  );

/** Fine grains with no relief, such as ground spice. */
export const specks = (colour: string, count: number, area: Area, size = 1.8) =>
  scatter(count, area, blob(size, colour, 0.4, 5), blob(size * 0.6, colour, 0.4, 5));

/** A mound of flour, sugar or spice. */
export const heap = (colour: string, radius = 110) =>
  group(
    specks(colour, 120, radius * 1.25, radius / 70),
    blob(radius, colour, 0.08, 16)
      .rough(radius / 5, 0.2)
      .puff(radius / 3, darker(colour, 0.5), 0.4)
      .shadow(3, darker(colour, 0.7), 0.25),
  );

/** A fine veil of icing sugar or spice. */
export const dusting = (colour: string, radius = 110) =>
  group(
    blob(radius * 0.55, colour, 0.3)
      .blur(radius / 5)
      .fade(0.3),
    specks(colour, 260, radius, 1.4),
    specks(colour, 160, radius * 0.55, 1.5),
  );

export function rice(radius = 180, colour = '#fdf8e8') {
  const shade = mix(colour, '#a8701c', 0.7);
  const grains = [colour, lighter(colour, 0.4)].map((tint) => oval(11, 4.4, tint));
  return group(
    blob(radius, mix(colour, shade, 0.3), 0.04, 14).shadow(5),
    pile(radius, (reach) =>
      scatter(Math.round(reach ** 2 / 70), reach, ...grains).shadow(2, shade, 0.55),
    ),
  ).puff(radius / 7, shade, 0.35);
}
