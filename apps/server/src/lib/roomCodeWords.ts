function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export const ADJECTIVES = splitWords(`
  able active agile airy alert alive alpine amber ample amused apt aqua arctic artful artsy astral atomic avid awake
  aware azure baked balmy basic beachy beaded beaming beige best better big blazing blessed blond blue bold bonny
  bonus bouncy brainy brassy brave breezy brief bright brisk broad bronze brown bubbly bumpy bushy busy buttery
  buzzing calm candid capable careful caring casual catchy central chalky charmed chatty cheeky cheery cheesy chewy
  chief chill chilly chirpy choice chosen chrome chummy civic civil classic classy clean clear clever close cloudy
  coastal cobalt cold comfy comic cool copper coral correct cosmic cozy crafty creamy crimson crisp crispy crunchy
  cubic cuddly curious curly curved cute cyan daily dainty dancing dandy dapper daring dashing dear decent deep deft
  deluxe dewy direct diving dizzy dotted double downy dreamy dressy driven dry dual dusky dusty dynamic eager early
  earnest earthy east eastern easy elastic elated elder elegant elfin elite endless epic equal even exact excited
  expert extra fabled fair famous fancy far fast feisty festive fiery fine firm first fit fizzy flashy flat fleecy
  floral flowing fluent fluffy fluid flying foamy focused foggy folded fond formal frank free fresh frilly frosted
  frosty frothy frozen frugal full fun funky funny furry future fuzzy gallant gentle genuine giant giddy gifted giggly
  gilded giving glad glassy gleeful gliding global glossy glowing gold golden good gooey goofy grand grassy great
  green groovy growing gusty handy happy hardy hazel hazy healthy hearty helpful heroic hidden hiking hilly hollow
  honest hopeful hopping huge humble humming hungry hushed iced iconic icy ideal indigo indoor inky inland inner
  instant iron ivory jade jaunty jazzy jogging joking jolly jovial joyful joyous juicy jumbo jumping jumpy junior just
  keen kind kindly knitted knowing lacy large lasting late lavish lawful leading leafy lean leaping level light likely
  lilac linen liquid little lively living local lofty logical long loud loved lovely loving loyal lucid lucky lunar
  lush magic magical main major marine maroon mega mellow melted merry metal micro mighty mild milky mindful mini
  minty misty mixed mobile modern modest moonlit mossy moving muddy musical mutual mystic narrow natural navy near
  neat neon new next nice nifty nimble noble noisy normal north noted novel nutty oaken odd olive open orange outdoor
  outer oval painted pastel patient peachy pearly peppy perfect perky petite pink placid plain playful pleased plucky
  plush poetic pointy poised polar polite popular posh precise pretty prime prized prompt proper proud puffy pure
  purple purring quaint quick quiet quirky racing radiant rainy rapid rare ready real regal relaxed rested retro rich
  ripe rising ritzy roaming roaring robust rocky rolling roomy rosy round roving rowing royal rugged running rural
  rustic rusty safe sailing salty sandy sassy satin savvy scarlet scenic second secret secure serene shaggy sharp
  shiny short showy shy silent silken silky silly silver simple sincere singing skating skilled sleek sleepy slick
  slow sly small smart smiley smiling smoky smooth snappy snazzy sneaky snowy snug soapy soaring social soft solar
  solid sonic south spare sparkly special speedy spicy spiffy spiky spiral sporty spotted springy spry square stable
  starry steady steep stellar sticky still stony stormy striped strong sturdy subtle sudden sugary sunlit sunny super
  superb supreme sure surfing sweet swift swirly tall tame tan tangy tasty tawny teal tender thrifty tidal tidy timely
  tiny toasty top topaz total tough trendy tricky trim triple true trusty tuneful turbo twin twirly twisty ultra
  unique united upbeat urban useful valiant valid vast velvet vintage violet vital vivid vocal wacky walking warm
  waving wavy weekly welcome west western whole wide wiggly wild willing windy winged winning wintry wise wishful
  wispy witty wobbly wooden worthy woven yellow young yummy zany zesty zigzag zippy
`);

export const NOUNS = splitWords(`
  acorn acrobat album almond alpaca anchor angel ant antler apple apricot apron arch arrow artist aspen atlas atom
  attic autumn avocado badge badger bagel baker ball balloon bamboo banana band banjo banner barn barrel basil basket
  bat bay beach beacon bead beagle beam bean bear bee beetle bell bench berry bike birch bird biscuit bison blanket
  blimp block bloom blossom boat bobcat bolt bongo bonnet book boot bottle boulder bow bowl box branch bread breeze
  brick bridge brook broom brush bubble bucket buffalo bugle bunny bus butter button cabin cactus cake camel camera
  camp canal canary candle candy canoe canvas canyon cap cape captain car card cargo carpet carrot cart cashew castle
  cat cave cedar celery cello chair chalk charm cheese cheetah chef cherry chess chime chip cider circle circus city
  clam clay cliff clock cloud clover coast coat cobra cocoa coconut cod coffee coin comet compass condor cone cookie
  corgi cork corn cottage cotton couch cove coyote crab crane crate crayon creek cricket crow crown crumb crystal cub
  cube cup cupcake daisy dawn deer delta denim desk dial diamond dingo disco dock dog dolphin dome domino donut doodle
  door dove dragon dream drum duck dune eagle earth easel echo eel egg elf elk elm ember emu engine fable falcon fan
  farm fawn feast feather fence fern ferret ferry fiddle field fig finch firefly fish flag flame flash flock flower
  flute foam fog forest fork fort fossil fox frame frog frost fruit fudge galaxy game garden garlic gate gecko gem
  genie gerbil gift ginger glade glass glider globe glove goat gong goose gopher grain grape grass gravy grove guava
  guitar gull guppy hammock hamster hare harp harvest hat haven hawk heart hedge helmet hen herb hero heron hill hippo
  hive holly honey hoop horizon horse hotel hound house husky hut igloo iguana ink iris island ivy jacket jaguar jam
  jar jay jazz jelly jet jewel jigsaw jug juice jungle kayak kazoo kelp kettle key king kite kitten kiwi koala ladder
  ladle lagoon lake lamb lamp lantern lark laser latte lava lawn leaf lemon lemur lens lentil leopard letter lily lime
  lion lizard llama loaf lobster locket lodge log lotus lynx macaw magnet magpie mammoth mango map maple marble market
  marsh mask maze meadow medal melody melon meteor milk mill minnow mint mirror mist mitten mocha mole moon moose moss
  moth motor mouse muffin mug mural music napkin nectar nest newt night ninja noodle note nova nugget nutmeg oak oasis
  oat ocean octopus onion opal opera orbit orca orchard orchid osprey ostrich otter oven owl oyster paddle page paint
  palace palm pancake panda panther papaya paper parade parcel park parrot party pasta pastry patch path paw pea peach
  peak peanut pear pearl pebble pecan pelican pen pencil penguin pepper petal piano pickle picnic pie pigeon piglet
  pillow pilot pine pirate pixel pixie pizza plane planet plant plate plaza plum pocket poem poet polka pond pony
  poodle pool popcorn poppy porch potato potion prawn pretzel prism prize pudding puddle puffin puma pumpkin puppet
  puppy puzzle quail quartz queen quest quill quilt rabbit radar radio radish raft rain rainbow raisin ranch raven
  reef rhino ribbon rice riddle ridge ring ripple river road robin robot rock rocket rodeo roof rope rose rover ruby
  rug saddle sage sail sailor salad salmon salsa sand sandal scarf scone scooter scout sea seal seed shadow shark
  sheep shell ship shoe shore shrimp skate sketch sky sled slipper sloth smile snack snail snow sock soda sofa song
  soup spark sparrow sphere spice sponge spoon spring sprout spruce squash squid stamp star stone stork storm story
  stove straw stream studio sugar summer summit sun sunrise sunset surf sushi swan swing syrup table taco tadpole
  tango taxi tea teacup teapot tent thunder ticket tide tiger tile timber toad toast toffee tofu token tomato torch
  toucan towel tower town toy tractor trail train tram tree trophy trout truck truffle trumpet tuba tulip tuna tune
  tunnel turnip turtle twig unicorn valley van vanilla vase vest villa village vine violin volcano voyage wafer waffle
  wagon walnut walrus wand water wave whale wheat wheel whisk whistle willow wind window wing winter wish wizard wolf
  wombat wool wren yacht yak yam yard yarn yeti yoyo zebra zipper zoo
`);
