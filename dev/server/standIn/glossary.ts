export const glossaryLanguages = ['en', 'es', 'pt'];

/** Each entry gives the same meaning in each of `glossaryLanguages`. The first to match wins. */
export const glossary = `
  hello|hola|olá; hi|hola|oi; hey|hola|oi; good morning|buenos días|bom dia;
  good afternoon|buenas tardes|boa tarde; good night|buenas noches|boa noite; goodbye|adiós|adeus;
  bye|adiós|tchau; see you|nos vemos|vemo-nos; see you soon|hasta pronto|até breve;
  see you later|hasta luego|até logo; see you tomorrow|hasta mañana|até amanhã;
  how are you|cómo estás|como estás; how is it going|qué tal|tudo bem; I am fine|estoy bien|estou bem;
  thank you|gracias|obrigado; thanks|gracias|obrigada; thank you very much|muchas gracias|muito obrigado;
  you’re welcome|de nada|de nada; please|por favor|por favor; sorry|lo siento|desculpa;
  yes|sí|sim; no|no|não; of course|claro|claro; perfect|perfecto|perfeito; great|genial|ótimo;
  good luck|buena suerte|boa sorte; happy birthday|feliz cumpleaños|feliz aniversário;
  I love it|me encanta|adoro; I like|me gusta|gosto de; I miss you|te echo de menos|tenho saudades tuas;
  I don’t know|no sé|não sei; I don’t understand|no entiendo|não entendo; I want|quiero|quero;
  I need|necesito|preciso de; I have|tengo|tenho; do you have|tienes|tens; can you|puedes|podes;
  can I|puedo|posso; I am learning|estoy aprendiendo|estou a aprender; I am on my way|voy en camino|estou a caminho;
  my name is|me llamo|chamo-me; call me|llámame|liga-me; how much is|cuánto cuesta|quanto custa;
  where is|dónde está|onde fica; where are you|dónde estás|onde estás; what time is|a qué hora es|a que horas é;
  what should I bring|qué debo llevar|o que devo levar; when|cuándo|quando; where|dónde|onde;
  what|qué|o que; who|quién|quem; how|cómo|como; why|por qué|porquê; because|porque|porque;
  is|es|é; and|y|e; but|pero|mas; with|con|com; without|sin|sem; for|para|para; very|muy|muito;
  also|también|também; here|aquí|aqui; now|ahora|agora; today|hoy|hoje; tomorrow|mañana|amanhã;
  tonight|esta noche|esta noite; yesterday|ayer|ontem; soon|pronto|em breve;
  next week|la próxima semana|na próxima semana; on Monday|el lunes|na segunda-feira;
  on Tuesday|el martes|na terça-feira; on Wednesday|el miércoles|na quarta-feira;
  on Thursday|el jueves|na quinta-feira; on Friday|el viernes|na sexta-feira;
  on Saturday|el sábado|no sábado; on Sunday|el domingo|no domingo; bring|llevar|levar;
  come|venir|vir; buy|comprar|comprar; eat|comer|comer; help|ayuda|ajuda; open|abierto|aberto;
  closed|cerrado|fechado; beautiful|precioso|lindo; friend|amigo|amigo; my friend|mi amigo|o meu amigo;
  my sister|a mi hermana|a minha irmã; the class|la clase|a aula; for the class|por la clase|pela aula;
  the studio|el taller|o ateliê; at the studio|en el taller|no ateliê; the market|el mercado|o mercado;
  at the market|en el mercado|no mercado; the lake|el lago|o lago; the photo|la foto|a foto;
  a mug|una taza|uma caneca; a bowl|un cuenco|uma tigela; a coffee|un café|um café; bread|pan|pão;
  English|inglés|inglês; Spanish|español|espanhol; Portuguese|portugués|português`
  .split(';')
  .map((entry) => entry.trim().split('|'));
