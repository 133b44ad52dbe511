/** Seed data: sample modules, written by a language model and not reviewed by a food safety officer. */
export const SEED_MODULE_TEXTS = [
  {
    id: 'allergens',
    title: 'Allergens on the pass',
    body: `Know the 14 allergens, and what to do when an allergy ticket comes in.
# The 14 you must declare
- Celery, including celeriac, and mustard
- Cereals containing gluten: wheat, rye, barley and oats
- Fish, crustaceans and molluscs
- Eggs and milk
- Peanuts, tree nuts and sesame
- Soya and lupin
- Sulphur dioxide and sulphites, above 10 mg per kg or litre
# Before service
Find the kitchen’s allergen chart and read it for your section. Check the label on every bought-in stock, sauce and paste: Worcestershire sauce usually contains fish, and most soy sauce contains wheat. If you swap an ingredient, tell the head chef and front of house.
# When the ticket comes in
- Call the allergy back, so the pass knows you heard it.
- Wash your hands, then use a clean board, pan and utensils.
- Don’t use shared fryer oil, pasta water or a shared grill. Cooking doesn’t make an allergen safe.
- If the allergen touches the dish, start again. Picking it off is not enough.
- Send the plate on its own, clearly marked.
# Food packed for sale
Food that you pack on site before a customer orders it, such as a wrapped sandwich, needs a label with its name and full ingredients, with the allergens emphasised. This is known as Natasha’s Law.
# If a guest reacts
Call 999 and say “anaphylaxis”. Help them use their adrenaline pen if they have one, and don’t let them stand or walk.`,
  },
  {
    id: 'temperatures',
    title: 'Temperature control',
    body: `The numbers for chilling, cooking, holding and reheating, and how to prove you hit them.
# Keeping food cold
- Run fridges at 5°C or below, and freezers at −18°C.
- In England, Wales and Northern Ireland the legal limit for chilled food is 8°C.
- Chilled food can be on display above 8°C once, for up to 4 hours.
# Cooking
Probe the centre of the thickest part. Each of these is a safe core temperature:
- 80°C for 6 seconds
- 75°C for 30 seconds
- 70°C for 2 minutes
- 65°C for 10 minutes
# Hot holding
Hold at 63°C or above. Food can be below that once, for up to 2 hours. A bain-marie keeps food hot, but is too slow to reheat it.
# Cooling and reheating
- Aim to get cooked food into the fridge within 90 minutes. Use shallow trays, an ice bath or the blast chiller.
- Cool rice within an hour, and use it within a day.
- Reheat only once, until it is steaming hot all the way through. In Scotland the rule is 82°C.
# Your probe
Clean and disinfect it before and after each use. It should read between −1°C and 1°C in iced water, and between 99°C and 101°C in boiling water. Write each reading in the kitchen’s log when you take it.`,
  },
  {
    id: 'cross-contamination',
    title: 'Stopping cross-contamination',
    body: `Keep raw food away from ready-to-eat food, from the delivery to the clean-down.
# Boards and knives
The colours are a custom, so check the chart on the wall. Most UK kitchens use:
- Red for raw meat, and blue for raw fish
- Yellow for cooked meat
- Green for washed salad and fruit, and brown for unwashed vegetables
- White for bakery and dairy
# Storage and prep
Keep raw meat and fish covered, on the bottom shelf or in their own fridge. Never wash raw chicken: the splashes spread bacteria. Don’t use the same vacuum packer, slicer or mincer for raw and ready-to-eat food.
# Clean in two stages
- First remove the dirt and grease with detergent, then rinse.
- Then apply a disinfectant that meets BS EN 1276 or BS EN 13697, and leave it for the contact time on the label.
# Your hands
Wash with soap and warm water for at least 20 seconds: when you come in, and after raw food, bins, a break or the toilet. Gloves and hand gel don’t replace washing.
# If you’re ill
If you have diarrhoea or vomiting, tell the venue and stay away until you’ve been clear of symptoms for 48 hours. Message the Hotpass team too, so we can find cover.`,
  },
  {
    id: 'kitchen-safety',
    title: 'Knives, burns and fryers',
    body: `How to avoid the injuries that end shifts, and what to do if one happens.
# Knives
- Keep them sharp. A blunt knife needs force, and slips.
- Put a damp cloth or a mat under your board.
- Carry a knife at your side, point down, and call “sharp”.
- Never leave one in a sink, and never try to catch one.
# Cuts
Press on the cut until the bleeding stops, clean it, and cover it with a blue plaster. Throw away any food nearby and disinfect the station. Call 999 if you can’t stop the bleeding.
# Burns and scalds
Use a dry cloth for hot handles, because a wet one carries the heat straight through. Cool a burn under cool running water for 20 minutes, then lay cling film over it. Don’t use ice, butter or creams. Go to A&E with a large or deep burn, a burn to the face or hands, or any chemical or electrical burn.
# Fryers
- Dry food before it goes in, and lower it away from you.
- Let oil cool to below 40°C before you drain it by hand.
- Never put water on burning oil. Raise the alarm, and turn off the heat if it is safe to. If you’ve been trained, use a fire blanket or the wet chemical extinguisher, which has a yellow label.
# Afterwards
Tell the chef in charge about every injury, and make sure it goes in the accident book.`,
  },
  {
    id: 'first-shift',
    title: 'Your first shift in a new kitchen',
    body: `Be useful within ten minutes, and be the chef they ask for next time.
# The day before
- Read the duties and dress code, and look at the venue’s menu.
- Message the venue to ask which door to use and who to ask for.
- Pack clean whites, safety shoes, your knives in a roll, and a marker pen.
# When you arrive
Come 15 minutes early. You can clock in from 30 minutes before the start, and it works without signal. Then ask the chef in charge to show you:
- The fire exits, gas shut-off and first aid kit
- The hand-wash sink, allergen chart and temperature log
- Your prep list, and one finished plate of each dish on your section
# During service
Cook their recipe, even if yours is better. Call back every order, give honest times, and say early if you’re running low or falling behind.
# Before you leave
Label and date everything, clean down, and leave a prep list for the next chef. Clock out before you leave the building. If your times look wrong, open the shift and tap “Report a problem”.`,
  },
];

export const SEED_DRAFT_MODULE_TEXT = {
  id: 'costing',
  title: 'Costing a dish',
  body: `Work out what a plate costs, and what it needs to sell for.
# Gross profit
Take VAT off the menu price first. An £18 dish is £15 before 20% VAT. If its ingredients cost £4.50, the gross profit is £10.50, or 70%.
- Cost the weight you buy, not the weight you serve.
- Count the oil, butter and garnish.`,
};
