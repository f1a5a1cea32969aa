import type { Recipe } from '@/domain/recipe';
import avgolemono from './recipes/avgolemono.json';
import bakedEggs from './recipes/baked-eggs.json';
import boiledEggs from './recipes/boiled-eggs.json';
import carbonara from './recipes/carbonara.json';
import chawanmushi from './recipes/chawanmushi.json';
import chineseSteamedEgg from './recipes/chinese-steamed-egg.json';
import cilbir from './recipes/cilbir.json';
import cremeCaramel from './recipes/creme-caramel.json';
import crepes from './recipes/crepes.json';
import deviledEggs from './recipes/deviled-eggs.json';
import dutchBaby from './recipes/dutch-baby.json';
import eggCurry from './recipes/egg-curry.json';
import eggDropSoup from './recipes/egg-drop-soup.json';
import eggFriedRice from './recipes/egg-fried-rice.json';
import eggInAHole from './recipes/egg-in-a-hole.json';
import eggMuffins from './recipes/egg-muffins.json';
import eggSaladSandwich from './recipes/egg-salad-sandwich.json';
import eggsBenedict from './recipes/eggs-benedict.json';
import frenchOmelette from './recipes/french-omelette.json';
import frenchToast from './recipes/french-toast.json';
import friedEggs from './recipes/fried-eggs.json';
import frittata from './recipes/frittata.json';
import hollandaise from './recipes/hollandaise.json';
import huevosRancheros from './recipes/huevos-rancheros.json';
import lemonCurd from './recipes/lemon-curd.json';
import mayonnaise from './recipes/mayonnaise.json';
import menemen from './recipes/menemen.json';
import meringues from './recipes/meringues.json';
import overEasyEggs from './recipes/over-easy-eggs.json';
import oyakodon from './recipes/oyakodon.json';
import pancakes from './recipes/pancakes.json';
import poachedEggs from './recipes/poached-eggs.json';
import quicheLorraine from './recipes/quiche-lorraine.json';
import scotchEggs from './recipes/scotch-eggs.json';
import scrambledEggs from './recipes/scrambled-eggs.json';
import shakshuka from './recipes/shakshuka.json';
import soyMarinatedEggs from './recipes/soy-marinated-eggs.json';
import spanishTortilla from './recipes/spanish-tortilla.json';
import tamagoyaki from './recipes/tamagoyaki.json';
import teaEggs from './recipes/tea-eggs.json';
import tomatoEggStirFry from './recipes/tomato-egg-stir-fry.json';

/** In the book's order. The content check vouches for the type, so start-up need not. */
export const recipes = [
  boiledEggs,
  friedEggs,
  scrambledEggs,
  poachedEggs,
  frenchOmelette,
  overEasyEggs,
  bakedEggs,
  frenchToast,
  eggsBenedict,
  eggInAHole,
  pancakes,
  dutchBaby,
  huevosRancheros,
  menemen,
  cilbir,
  shakshuka,
  eggFriedRice,
  tomatoEggStirFry,
  spanishTortilla,
  frittata,
  quicheLorraine,
  carbonara,
  eggCurry,
  oyakodon,
  eggDropSoup,
  avgolemono,
  chineseSteamedEgg,
  chawanmushi,
  deviledEggs,
  eggSaladSandwich,
  soyMarinatedEggs,
  teaEggs,
  scotchEggs,
  tamagoyaki,
  eggMuffins,
  mayonnaise,
  hollandaise,
  cremeCaramel,
  meringues,
  crepes,
  lemonCurd,
] as Recipe[];

export const findRecipe = (id: string | null) => recipes.find((recipe) => recipe.id === id);
